import { act } from '@testing-library/react-native';

import { setAppearance } from '~/store/preferencesSlice';

import { useNativeTheme } from './useNativeTheme';
import { createFakeServices } from '../../../test/fakeServices';
import { renderHookWithProviders } from '../../../test/render';

describe('useNativeTheme', () => {
  it('passes a changed appearance preference to the system', async () => {
    const services = createFakeServices();
    const { store } = await renderHookWithProviders(useNativeTheme, services);

    await act(async () => store.dispatch(setAppearance('dark')));

    expect(services.appearance.setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });
});
