import { useServices } from '~/contexts/ServicesContext';
import { useModelFile, type ModelFile } from '~/hooks/viewer/useModelFile';
import { parseModel, type Model } from '~/viewer/parseModel';

/** Downloads and parses a build's GLB. Waits while `modelUrl` is null. */
export function useModel(buildId: string, modelUrl: string | null): ModelFile<Model> {
  const { files } = useServices();

  return useModelFile(buildId, modelUrl, async (uri) => parseModel(await files.readBytes(uri)));
}
