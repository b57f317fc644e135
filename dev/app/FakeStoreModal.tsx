import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';

import { palettes, radii } from '@/theme/tokens';

import { storePromptState } from '../fakes/billing/app/interactiveStoreSheet';

/** Stands in for the system's purchase sheet, so it is outside the app's providers. */
export function FakeStoreModal() {
  const prompt = useStore(storePromptState, (state) => state.prompt);
  const colors = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  if (!prompt) return null;
  const buttons = [...prompt.choices, { label: 'Cancel', onPress: prompt.onClose }];

  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={prompt.onClose}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.sheet, { backgroundColor: colors.card }]}>
          <Text role="heading" style={[styles.title, { color: colors.primary }]}>
            Fake store
          </Text>
          <Text style={[styles.message, { color: colors.secondary }]}>{prompt.message}</Text>
          {buttons.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={onPress}
              style={[styles.button, { backgroundColor: colors.control }]}
            >
              <Text style={[styles.buttonLabel, { color: colors.info }]}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: 20 },
  sheet: { gap: 8, padding: 20, borderRadius: radii.sheet },
  title: { fontSize: 20, fontWeight: '700' },
  message: { marginBottom: 8, fontSize: 15 },
  button: { minHeight: 48, justifyContent: 'center', borderRadius: radii.button },
  buttonLabel: { fontSize: 16, fontWeight: '600', textAlign: 'center' },
});
