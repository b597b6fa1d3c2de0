import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTaskRunner } from '@/components/hooks/useTaskRunner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/stores/AppProvider';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

export function DatabaseErrorScreen({
  status,
}: {
  status: 'failed' | 'newerVersion';
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { loadData } = useStores().data.getState();
  const { runTask, runningKind } = useTaskRunner();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="server-outline"
          title={t('databaseError.title')}
          body={t(`databaseError.${status}`)}
        >
          <Button
            label={t('common.retry')}
            isBusy={runningKind !== null}
            onPress={() => runTask('save', loadData)}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
}));
