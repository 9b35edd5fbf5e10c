import {Component, type ContextType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DevicesContext} from '../../devices/useDevices';
import {StatusBarGround} from '../screen/StatusBarGround';
import {EmptyState} from './EmptyState';

interface Props {
  children: ReactNode;
  onLeave?: () => void;
}

/** Reports a crash while drawing, and offers a way on in place of a blank screen. */
export class CrashBoundary extends Component<Props, {crashed: boolean}> {
  static override contextType = DevicesContext;

  static getDerivedStateFromError = () => ({crashed: true});

  override state = {crashed: false};

  override componentDidCatch(error: unknown) {
    const devices = this.context as ContextType<typeof DevicesContext>;
    devices?.crashReports.record({kind: 'render_failed', error});
  }

  override render() {
    const {children, onLeave} = this.props;
    return this.state.crashed ? (
      <Crashed
        onLeave={onLeave}
        onRetry={() => this.setState({crashed: false})}
      />
    ) : (
      children
    );
  }
}

function Crashed({
  onLeave,
  onRetry,
}: {
  onLeave?: () => void;
  onRetry: () => void;
}) {
  const {t} = useTranslation();
  const retry = {label: t('common.retry'), onPress: onRetry};
  return (
    <View className="flex-1 bg-canvas">
      <StatusBarGround />
      <EmptyState
        icon="bandage-outline"
        tone="bad"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        actions={
          onLeave
            ? [{label: t('errors.crash.back'), onPress: onLeave}, retry]
            : [retry]
        }
      />
    </View>
  );
}
