import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {KeyCap} from '../../components/keys/KeyCap';
import {useKeys} from '../../components/keys/useKeys';
import {Sheet} from '../../components/overlays/Sheet';
import {useLayout} from '../../hooks/useLayout';
import {classes} from '../../theme/classes';
import {SearchResults} from './SearchResults';

const CHORD = 'Ctrl+K';

/** The one search, for any product, partner, document or screen. */
export function Search() {
  const {t} = useTranslation();
  const roomy = useLayout() === 'desk';
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  useKeys({[CHORD]: () => setOpen(true)});

  return (
    <>
      <Tap
        aria-label={t('desk.search.prompt')}
        onPress={() => setOpen(true)}
        className={classes(
          'mx-3 flex-row items-center gap-2.5 rounded-control bg-scrim/20 px-3',
          roomy ? 'w-[400px]' : 'w-48',
        )}
      >
        <Icon name="search-outline" tone="onPrimary" />
        <Text tone="onPrimary" numberOfLines={1} className="flex-1">
          {t(roomy ? 'desk.search.prompt' : 'desk.search.title')}
        </Text>
        <KeyCap chord={CHORD} tone="onPrimary" />
      </Tap>
      <Sheet
        visible={open}
        title={t('desk.search.title')}
        scroll={false}
        onClose={close}
      >
        <SearchResults onLeave={close} />
      </Sheet>
    </>
  );
}
