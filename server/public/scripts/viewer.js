import './model-viewer.min.js';

const viewer = document.querySelector('model-viewer');
const progressBar = viewer.querySelector('progress');
const gestureHint = document.getElementById('gesture-hint');
const fullscreenButton = document.getElementById('fullscreen-button');
const initialOrbit = viewer.getAttribute('camera-orbit');

function showElement(id) {
  document.getElementById(id).hidden = false;
}

viewer.addEventListener('progress', ({ detail }) => {
  progressBar.value = detail.totalProgress;
  progressBar.hidden = detail.totalProgress === 1;
});

viewer.addEventListener('load', () => {
  showElement('viewer-controls');
  gestureHint.hidden = false;
  viewer.autoRotate = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
});

viewer.addEventListener('error', () => showElement('load-error'));

viewer.addEventListener('camera-change', ({ detail }) => {
  if (detail.source !== 'user-interaction') return;
  viewer.autoRotate = false;
  gestureHint.hidden = true;
});

document.getElementById('reset-button').addEventListener('click', () => {
  viewer.cameraOrbit = initialOrbit;
  viewer.cameraTarget = 'auto auto auto';
  viewer.fieldOfView = 'auto';
  viewer.resetTurntableRotation();
});

// Safari on iPhone has no full screen for elements other than video.
fullscreenButton.hidden = !document.fullscreenEnabled;
fullscreenButton.addEventListener('click', () =>
  document.fullscreenElement ? document.exitFullscreen() : viewer.parentElement.requestFullscreen()
);

document.getElementById('ar-button')?.addEventListener('click', async () => {
  if (viewer.canActivateAR) await viewer.activateAR();
  // A WebXR session that fails to start also clears `canActivateAR`.
  if (!viewer.canActivateAR) showElement('ar-error');
});
