import { useEffect, useState } from 'react';

import { useOrbit } from '~/hooks/viewer/useOrbit';
import { getGuideZoom } from '~/viewer/DimensionGuides';
import type { OrbitController } from '~/viewer/OrbitController';
import type { Model } from '~/viewer/parseModel';

export interface ViewerTools {
  orbit: OrbitController;
  /** True once the user has touched the model or used a tool. */
  hasInteracted: boolean;
  areDimensionsShown: boolean;
  isTurntableOn: boolean;
  toggleDimensions: () => void;
  toggleTurntable: () => void;
  resetView: () => void;
}

export function useViewerTools(model: Model): ViewerTools {
  const orbit = useOrbit();
  const [hasInteracted, setHasInteracted] = useState(false);
  const [areDimensionsShown, setAreDimensionsShown] = useState(false);
  const [isTurntableOn, setIsTurntableOn] = useState(false);

  useEffect(
    () => (hasInteracted ? undefined : orbit.subscribe(() => setHasInteracted(true))),
    [hasInteracted, orbit]
  );

  function setTurntable(isOn: boolean): void {
    setIsTurntableOn(isOn);
    orbit.setTurntable(isOn);
  }

  return {
    orbit,
    hasInteracted,
    areDimensionsShown,
    isTurntableOn,
    toggleDimensions() {
      setAreDimensionsShown(!areDimensionsShown);
      orbit.setHomeZoom(areDimensionsShown ? 1 : getGuideZoom(model));
    },
    toggleTurntable: () => setTurntable(!isTurntableOn),
    resetView() {
      setTurntable(false);
      orbit.resetPose();
    },
  };
}
