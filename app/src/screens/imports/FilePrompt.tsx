import type {ImportKind} from '@stockslip/core/imports/fields';
import {LIMITS, MEGABYTE} from '@stockslip/core/imports/limits';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '../../components/basics/Icon';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {useCount} from '../../hooks/useCount';
import {usePermissions} from '../../hooks/usePermissions';
import {classes} from '../../theme/classes';
import {PastImports} from './PastImports';
import type {DropState} from './useFileDrop';

interface Props {
  kind: ImportKind;
  /** The name of the file that is being read. */
  reading?: string;
  drop: DropState;
  onPick: () => void;
}

function Hint({icon, text}: {icon: IconName; text: string}) {
  return (
    <View className="flex-row gap-3 px-1">
      <Icon name={icon} tone="accent" size={20} />
      <Text tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function FilePrompt({kind, reading, drop, onPick}: Props) {
  const {t} = useTranslation();
  const count = useCount();
  const {can} = usePermissions();
  return (
    <>
      <Tap
        onPress={onPick}
        disabled={reading !== undefined}
        className={classes(
          'mb-1 items-center gap-1 rounded-card border-2 border-dashed px-5 py-6',
          drop === 'hovering'
            ? 'border-accent bg-brand/10'
            : 'border-line bg-surface',
        )}
      >
        <IconTile
          icon={reading ? 'document-text-outline' : 'cloud-upload-outline'}
          size="lg"
        />
        <Text variant="title" numberOfLines={2} className="mt-2 text-center">
          {reading ?? t(`imports.${kind}.prompt`)}
        </Text>
        {drop !== 'impossible' && (
          <Text tone="accent" weight="semibold" className="text-center">
            {t(`imports.drop.${drop}`)}
          </Text>
        )}
        <Text variant="caption" className="text-center">
          {t('imports.limits', {
            megabytes: LIMITS.bytes / MEGABYTE,
            rows: count(LIMITS.rows).n,
          })}
        </Text>
      </Tap>
      <Hint icon="grid-outline" text={t(`imports.${kind}.hint`)} />
      <Hint icon="swap-horizontal-outline" text={t('imports.otherApps')} />
      <Hint icon="eye-outline" text={t('imports.previewFirst')} />
      {can('manageCompany') && <PastImports kind={kind} />}
    </>
  );
}
