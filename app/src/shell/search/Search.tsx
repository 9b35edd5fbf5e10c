import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {KeyCap} from '../../components/keys/KeyCap';
import {useKeys} from '../../components/keys/useKeys';
import {OverlayHost} from '../../components/overlays/OverlayHost';
import {Sheet} from '../../components/overlays/Sheet';
import {HeaderSearch} from '../../components/screen/Header';
import {useLayout} from '../../hooks/useLayout';
import {classes} from '../../theme/classes';
import {SearchResults} from './SearchResults';

const CHORD = 'Ctrl+K';

/** Gives the screens inside it the one search, for any product, partner, document or screen. */
export function Search({children}: {children: ReactNode}) {
  'use memo';
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <OverlayHost outer>
      <HeaderSearch value={<SearchButton onPress={() => setOpen(true)} />}>
        {children}
      </HeaderSearch>
      {open && (
        <Sheet
          visible
          title={t('desk.search.title')}
          scroll={false}
          onClose={close}
        >
          <SearchResults onLeave={close} />
        </Sheet>
      )}
    </OverlayHost>
  );
}

function SearchButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const roomy = useLayout() === 'desk';
  useKeys({[CHORD]: onPress});

  return (
    <Tap
      aria-label={t('desk.search.prompt')}
      onPress={onPress}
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
  );
}
