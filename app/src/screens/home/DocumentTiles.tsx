import {
  countsCash,
  DOCUMENT_TYPES,
  documentTypes,
  writesOff,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {useTextRoom} from '../../components/basics/useTextRoom';
import type {Action} from '../../components/buttons/action';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {documentLooks} from '../../parts/documents/documentLooks';
import {AccountantLinks} from './AccountantLinks';

/** A tile for each document that the user may post. A write-off, which is rarer, has a link above them. */
export function DocumentTiles() {
  const {t} = useTranslation();
  const {start} = useStartDocument();
  const types = DOCUMENT_TYPES.filter(usePermissions().canPost);
  const writeOff = types.find(writesOff);
  if (types.length === 0) return <AccountantLinks />;
  return (
    <>
      <TileGroup
        title={t('home.goods')}
        types={types.filter(
          type => documentTypes[type].stock && !writesOff(type),
        )}
        action={
          writeOff && {
            label: t('losses.writeOff'),
            onPress: () => start({type: writeOff}),
          }
        }
      />
      <TileGroup
        title={t('home.money')}
        types={types.filter(type => !documentTypes[type].stock)}
      />
    </>
  );
}

interface GroupProps {
  title: string;
  types: DocumentType[];
  action?: Action;
}

function TileGroup({title, types, action}: GroupProps) {
  const {t} = useTranslation();
  const {start} = useStartDocument();
  const {navigate} = useAppNavigation();
  const room = useTextRoom();
  if (types.length === 0) return null;

  return (
    <Section title={title} action={action}>
      <View className="-m-1 flex-row flex-wrap">
        {types.map(type => (
          <View
            key={type}
            className="p-1"
            style={{width: `${100 / columnsFor(types.length, room)}%`}}
          >
            <Card
              flush
              onPress={() =>
                countsCash(type) ? navigate('CloseDay') : start({type})
              }
              className="grow items-center gap-1.5 px-0.5 py-2.5"
            >
              <IconTile {...documentLooks[type]} />
              <Text variant="small" className="text-center">
                {t(
                  countsCash(type)
                    ? 'cash.title'
                    : `common.documentTiles.${type}`,
                )}
              </Text>
            </Card>
          </View>
        ))}
      </View>
    </Section>
  );
}

const ROOM_FOR_THREE = 245;

/** Three abreast, or fewer where that fills the rows or keeps a long word whole. */
const columnsFor = (tiles: number, room: number) =>
  Math.min(tiles, tiles === 4 || room < ROOM_FOR_THREE ? 2 : 3);
