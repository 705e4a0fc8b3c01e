import { useTheme } from 'styled-components/native';

import { useAppDispatch, useAppSelector } from '~/store/hooks';
import {
  selectViewerBackgroundColor,
  selectViewerCustomColor,
  setViewerBackgroundColor,
  setViewerCustomColor,
} from '~/store/preferencesSlice';
import type { AppTheme } from '~/styles/theme';
import { getContrastingTheme } from '~/styles/viewerBackgrounds';

export interface ViewerBackground {
  /** Null shows the build's own backdrop. */
  color: string | null;
  /** The last colour from the picker. It is kept while a swatch is selected. */
  customColor: string | null;
  /** For the controls that are drawn over the background. */
  theme: AppTheme;
  selectColor: (color: string | null) => void;
  selectCustomColor: (color: string) => void;
}

export function useViewerBackground(): ViewerBackground {
  const dispatch = useAppDispatch();
  const appTheme = useTheme();
  const color = useAppSelector(selectViewerBackgroundColor);

  return {
    color,
    customColor: useAppSelector(selectViewerCustomColor),
    theme: color === null ? appTheme : getContrastingTheme(color),
    selectColor: (selectedColor) => dispatch(setViewerBackgroundColor(selectedColor)),
    selectCustomColor: (selectedColor) => dispatch(setViewerCustomColor(selectedColor)),
  };
}
