import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../config/theme';
import type { LoadState } from '../../state/loader';
import { useRuntime } from '../context/RuntimeContext';
import { Banner } from './Banner';
import { Card } from './Card';

type Props = {
  loadStatus: LoadState['loadStatus'];
  /** What is being loaded, as it reads after "your". */
  dataName: string;
  children: ReactNode;
};

/** Shows `children` once stored data is loaded, and a spinner or a retry banner until then. */
export function LoadStatusView({
  loadStatus,
  dataName,
  children,
}: Props): ReactNode {
  const { refreshStores } = useRuntime();
  switch (loadStatus) {
    case 'loaded':
      return children;
    case 'loading':
      return (
        <Card>
          <ActivityIndicator
            size="large"
            color={colors.accent}
            aria-label={`Loading your ${dataName}`}
          />
        </Card>
      );
    case 'failed':
      return (
        <Banner
          title={`Couldn’t load your ${dataName}`}
          message="Nothing has been deleted or changed."
          actionLabel="Try again"
          onAction={refreshStores}
        />
      );
  }
}
