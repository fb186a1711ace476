import { problemOf, type Position } from '@/features/position';
import { cameraAcross, IRELAND_CAMERA, type Camera } from '@/lib/mapGeometry';
import type { TouchPhase } from '@/native';

const OPENING_KM_ACROSS = 3;

/** Decides when a change of position may move the map. */
export class Follower {
  private mode: 'opening' | 'asked' | 'off' = 'opening';
  private isHeld = false;
  private waiting: Camera | null = null;

  constructor(
    private readonly moveTo: (camera: Camera) => void,
    private readonly width: number,
  ) {}

  follow(position: Position, previous?: Position): void {
    if (this.mode === 'off') return;
    if (position.fix && position.fix !== previous?.fix) {
      this.waiting = cameraAcross(position.fix, OPENING_KM_ACROSS, this.width);
    } else if (this.mode === 'opening' && problemOf(position)) {
      this.waiting = IRELAND_CAMERA;
    }
    if (position.status === 'found') this.mode = 'off';
    this.moveUnlessHeld();
  }

  touch(phase: TouchPhase): void {
    this.isHeld = phase === 'down';
    if (phase === 'moved') this.stop();
    this.moveUnlessHeld();
  }

  /** The user has asked to be found, so the next fix moves the map. */
  start(): void {
    this.mode = 'asked';
    this.isHeld = false;
  }

  /** The user has taken the map over. */
  stop(): void {
    this.mode = 'off';
    this.waiting = null;
  }

  private moveUnlessHeld(): void {
    if (this.isHeld || !this.waiting) return;
    this.moveTo(this.waiting);
    this.waiting = null;
  }
}
