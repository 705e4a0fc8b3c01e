/** Caps the time step after a stall, so that animations do not jump. */
const MAX_STEP_SECONDS = 0.25;
const FIRST_STEP_SECONDS = 1 / 60;

/** Draws a frame and returns whether another one is needed. */
type DrawFrame = (elapsedSeconds: number) => boolean;

/** Runs `drawFrame` on request and for as long as it asks for more. An idle loop costs nothing. */
export class FrameLoop {
  private frameId: number | null = null;
  private previousTimestamp: number | null = null;
  private isPaused = false;

  constructor(private readonly drawFrame: DrawFrame) {}

  requestFrame(): void {
    if (this.frameId === null && !this.isPaused) {
      this.frameId = requestAnimationFrame((timestamp) => this.runFrame(timestamp));
    }
  }

  /** Resuming draws a frame, because the system can discard the drawing buffer meanwhile. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (this.frameId !== null) {
      cancelAnimationFrame(this.frameId);
    }
    this.frameId = null;
    this.previousTimestamp = null;
    this.requestFrame();
  }

  private runFrame(timestamp: number): void {
    const elapsedSeconds =
      this.previousTimestamp === null
        ? FIRST_STEP_SECONDS
        : Math.min((timestamp - this.previousTimestamp) / 1000, MAX_STEP_SECONDS);
    this.frameId = null;
    const needsNextFrame = this.drawFrame(elapsedSeconds);
    this.previousTimestamp = needsNextFrame ? timestamp : null;
    if (needsNextFrame) {
      this.requestFrame();
    }
  }
}
