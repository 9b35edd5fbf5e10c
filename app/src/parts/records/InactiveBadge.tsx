import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';

export function InactiveBadge({record}: {record: {active: boolean}}) {
  const {t} = useTranslation();
  return !record.active && <Badge label={t('common.inactive')} tone="muted" />;
}
