import type {ReportName} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {useCramped} from '../../components/basics/useTextRoom';
import {Tap} from '../../components/buttons/Tap';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {useLayout} from '../../hooks/useLayout';
import {useAppNavigation} from '../../navigation/types';
import {useReportNames} from '../../parts/reports/useReportNames';
import {classes} from '../../theme/classes';
import {reportIcons} from './reportIcons';

interface Props {
  title: string;
  names: ReportName[];
  /** Each has a line that says what it shows. */
  described: boolean;
}

/** The reports that answer one question, two abreast where there is room. */
export function ReportLinks({title, names, described}: Props) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {titleOf} = useReportNames();
  const desk = useLayout() === 'desk';
  const abreast = !useCramped() && (desk || !described);
  if (names.length === 0) return null;

  return (
    <Section title={title}>
      <Card flush className="flex-row flex-wrap px-1 py-1.5">
        {names.map(name => (
          <Tap
            key={name}
            onPress={() => navigate('Report', {name})}
            className={classes(
              'flex-row items-center gap-2 rounded-control pl-2.5 pr-1',
              described ? 'py-2' : 'py-1',
              abreast ? 'w-1/2' : 'w-full',
            )}
          >
            <Icon name={reportIcons[name]} size={20} tone="accent" />
            <View className="flex-1">
              <Text variant="cell" weight="semibold">
                {titleOf(name)}
              </Text>
              {described && (
                <Text variant="caption">{t(`reports.about.${name}`)}</Text>
              )}
            </View>
          </Tap>
        ))}
      </Card>
    </Section>
  );
}
