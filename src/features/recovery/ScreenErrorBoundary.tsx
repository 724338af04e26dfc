import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';

function ScreenError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Screen glow="warning">
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t`This screen couldn’t be shown`}
          message={t`Nothing has been changed or deleted.`}
        >
          <Button label={t`Try again`} onPress={onRetry} />
          {navigation.canGoBack() && <Button label={t`Back`} variant="soft" onPress={() => navigation.goBack()} />}
        </EmptyState>
      </Column>
    </Screen>
  );
}

/** Confines a rendering error to one route or tab, so that Settings and backup stay reachable. React logs the error. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ScreenError onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
