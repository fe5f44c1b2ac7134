import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import type { OnProgress } from '../../domain/progress';
import { backupText } from '../../i18n/text/backup';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Overlay } from '../../ui/overlay';
import { Progress } from '../../ui/states';
import { radius, space, useColors } from '../../ui/theme';
import { useBackButton } from '../../ui/use-back-button';

interface Job {
  name: 'exporting' | 'checking' | 'restoring' | null;
  fraction: number;
}

// Kept outside the screen, since the owner may leave to take a booking while an export runs.
const useJob = create<Job>(() => ({ name: null, fraction: 0 }));

/** Whether a job is running that leaves the app in use. A restore covers it instead. */
export const useBusy = (): boolean => useJob(({ name }) => name !== null && name !== 'restoring');

export function JobProgress(): ReactNode {
  const t = useText(backupText);
  const { name, fraction } = useJob();
  return name && <Progress label={t(name)} fraction={fraction} />;
}

/** Nothing can be read or saved while the records are replaced, so this cannot be dismissed. */
function Cover(): ReactNode {
  const colors = useColors();
  useBackButton(() => undefined);
  return (
    <Overlay>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.panel, { backgroundColor: colors.surface }]}>
          <JobProgress />
        </View>
      </View>
    </Overlay>
  );
}

export function runJob<Output>(
  name: NonNullable<Job['name']>,
  work: (onProgress: OnProgress) => Promise<Output>,
): Promise<Output> {
  useJob.setState({ name, fraction: 0 });
  const done = work((fraction) => useJob.setState({ fraction }));
  if (name === 'restoring') {
    void ask((close) => {
      void done.then(close, close);
      return <Cover />;
    });
  }
  return done.finally(() => useJob.setState({ name: null }));
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: space.xl },
  panel: { padding: space.xl, borderRadius: radius.sheet },
});
