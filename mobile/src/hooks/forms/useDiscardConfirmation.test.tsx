import { createStackNavigator } from '@react-navigation/stack';
import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import { Button } from '~/atoms/Button';
import { DiscardChangesSheet } from '~/components/overlays/DiscardChangesSheet';
import type { RootScreenProps, RootStackParamList } from '~/navigation/routes';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { pressControl } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/render';

jest.useFakeTimers();

const Stack = createStackNavigator<RootStackParamList>();

async function openForm({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  function FormScreen({ navigation }: RootScreenProps<'EditProfile'>) {
    const { discardSheetProps, skipConfirmation } = useDiscardConfirmation(hasUnsavedChanges);
    function saveForm() {
      skipConfirmation();
      navigation.goBack();
    }
    return (
      <>
        <Button label="Back" onPress={navigation.goBack} />
        <Button label="Save" onPress={saveForm} />
        <DiscardChangesSheet {...discardSheetProps} />
      </>
    );
  }

  const { navigation } = await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="Settings">{() => <View />}</Stack.Screen>
      <Stack.Screen name="EditProfile" component={FormScreen} />
    </Stack.Navigator>
  );
  act(() => navigation.navigate('EditProfile'));
  return { getRouteName: () => navigation.getCurrentRoute()?.name };
}

describe('useDiscardConfirmation', () => {
  it('closes an unchanged form without asking', async () => {
    const { getRouteName } = await openForm({ hasUnsavedChanges: false });

    await pressControl('Back');

    expect(getRouteName()).toBe('Settings');
  });

  it('stays on a changed form after "Keep editing"', async () => {
    const { getRouteName } = await openForm({ hasUnsavedChanges: true });
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(getRouteName()).toBe('EditProfile');
  });

  it('closes a changed form after "Discard"', async () => {
    const { getRouteName } = await openForm({ hasUnsavedChanges: true });
    await pressControl('Back');

    await pressControl('Discard');

    expect(getRouteName()).toBe('Settings');
  });

  it('closes a changed form without asking after a save', async () => {
    const { getRouteName } = await openForm({ hasUnsavedChanges: true });

    await pressControl('Save');

    expect(getRouteName()).toBe('Settings');
  });
});
