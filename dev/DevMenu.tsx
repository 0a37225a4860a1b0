import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { type DevEnvironment } from './createDevEnvironment';
import { TEST_LOGIN } from './emulators/emulatorConfig';
import { FAKE_OPTIONS, FAKE_STATE_KEYS } from './fakes/fakeState';
import { PhoneFrame } from './PhoneFrame';
import { type DataSet } from './sampleData/loadDataSet';

const DATA_BUTTONS: { dataSet: DataSet; label: string }[] = [
  { dataSet: 'usual', label: 'Load usual data' },
  { dataSet: 'large', label: 'Load large data' },
  { dataSet: 'reset', label: 'Reset to a fresh install' },
];

interface DevMenuProps {
  environment: DevEnvironment;
  onRelaunch: () => void;
}

export function DevMenu({
  environment: { fakeState, replaceData },
  onRelaunch,
}: DevMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const values = useSyncExternalStore(fakeState.subscribe, fakeState.getValues);

  async function loadData(dataSet: DataSet): Promise<void> {
    await replaceData(dataSet);
    setIsOpen(false);
    onRelaunch();
  }

  if (values.devMenu === 'hidden') return null;
  if (!isOpen) {
    return (
      <View style={styles.launcher}>
        <IconButton icon="construct-outline" label="Dev menu" onPress={() => setIsOpen(true)} />
      </View>
    );
  }

  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <SafeAreaProvider>
        <PhoneFrame>
          <Screen
            header={
              <TitleBar
                title="Dev menu"
                leading={
                  <IconButton
                    icon="close"
                    label="Close dev menu"
                    onPress={() => setIsOpen(false)}
                  />
                }
              />
            }
          >
            <ScrollView contentContainerStyle={styles.content}>
              <Field label="Test login">
                <AppText selectable>{`${TEST_LOGIN.email} / ${TEST_LOGIN.password}`}</AppText>
              </Field>
              <Field label="Replace all data">
                {DATA_BUTTONS.map(({ dataSet, label }) => (
                  <Button
                    key={dataSet}
                    variant="secondary"
                    label={label}
                    onPress={() => loadData(dataSet)}
                  />
                ))}
              </Field>
              {FAKE_STATE_KEYS.filter((key) => key !== 'devMenu').map((key) => (
                <Field key={key} label={key.replace(/[A-Z]/g, ' $&')}>
                  <ChipGroup
                    label={key}
                    options={FAKE_OPTIONS[key].map((value) => ({ value, label: value }))}
                    value={values[key]}
                    onChange={(value) => fakeState.setValues({ [key]: value })}
                  />
                </Field>
              ))}
            </ScrollView>
          </Screen>
        </PhoneFrame>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  launcher: { position: 'absolute', top: '42%', right: 0, opacity: 0.7 },
  content: { gap: spacing.lg, padding: SCREEN_MARGIN },
});
