import type { CameraPictureOptions, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { showFailure } from '@/components/overlay/Toast';
import { afterCapture, nextAim, NO_AIM, type AimStatus } from '@/domain/auto-capture';
import type { Quad } from '@/domain/geometry';
import { ignore } from '@/domain/ignore';
import type { Jpeg } from '@/services/contracts/imaging';
import { feel } from '@/services/haptics';
import { useRuntime } from '@/services/runtime-context';
import { operateCamera, type CameraOperator, type Exposure } from '@/services/scans/camera-operator';
import type { Sighting } from '@/services/scans/intake';
import { SAMPLE } from '@/services/scans/recipe';
import { nextFilter } from '../next-filter';
import { cardGuideIn, inView } from '../viewfinder';

const EXPOSURES: Record<Exposure, CameraPictureOptions> = {
  sample: { imageType: 'jpg', quality: 0.5, skipProcessing: true, shutterSound: false },
  photo: { imageType: 'jpg', quality: 0.9 },
};

function exposing(camera: CameraView): (kind: Exposure) => Promise<string> {
  let sampleScale = 1;
  return async (kind) => {
    const scale = kind === 'sample' ? sampleScale : 1;
    const { uri, width, height } = await camera.takePictureAsync({ ...EXPOSURES[kind], scale });
    sampleScale = SAMPLE.longSide / Math.max(SAMPLE.longSide, width, height);
    return uri;
  };
}

interface LiveCameraOptions {
  /** Null until it is ready. */
  camera: CameraView | null;
  isAutomatic: boolean;
  retakes?: string;
  onCaptured(pageId: string): void;
}

interface Sight {
  status: AimStatus;
  /** In fractions of the view. */
  outline: Quad | null;
}

const NO_SIGHT: Sight = { status: 'searching', outline: null };

interface LiveCamera extends Sight {
  isCapturing: boolean;
  /** The latest capture's page, as the sample before it saw it. That is at hand sooner than the photo. */
  glimpse?: Jpeg;
  capture(): void;
}

export function useLiveCamera(options: LiveCameraOptions): LiveCamera {
  const { camera, isAutomatic, retakes, onCaptured } = options;
  const { scanner, files } = useRuntime();
  const operator = useRef<CameraOperator>(null);
  const aim = useRef(NO_AIM);
  const lastSeen = useRef<Sighting>(null);
  const [glimpse, setGlimpse] = useState<Jpeg>();
  const [sight, setSight] = useState(NO_SIGHT);
  const [isCapturing, setIsCapturing] = useState(false);

  async function keep(location: string, glimpsing?: Promise<Jpeg | undefined>): Promise<void> {
    // Neither sign comes before the photo is taken, or the user would turn the page too soon.
    feel('light');
    void glimpsing?.then(setGlimpse);
    const scan = scanner.state.getState();
    const expectedCorners = scan.mode === 'idCard' ? cardGuideIn : undefined;
    onCaptured(await scanner.addPhoto({ location, retakes, expectedCorners, preferredFilter: nextFilter(scan) }));
  }

  function capture(): void {
    if (!operator.current || isCapturing) return;
    aim.current = afterCapture(aim.current);
    setIsCapturing(true);
    setGlimpse(undefined);
    const glimpsing = lastSeen.current?.glimpse?.().catch(ignore);
    lastSeen.current = null;
    void operator.current
      .capture((location) => keep(location, glimpsing))
      .catch(showFailure)
      .finally(() => setIsCapturing(false));
  }

  const onSample = useEffectEvent((seen: Sighting | null) => {
    lastSeen.current = seen;
    if (seen) aim.current = nextAim(aim.current, seen, Date.now());
    const outline = seen?.foundCorners ? inView(seen.foundCorners, seen.photoSize) : null;
    setSight(seen ? { status: aim.current.status, outline } : NO_SIGHT);
    if (seen && isAutomatic && aim.current.status === 'ready') capture();
  });
  const examine = useEffectEvent((sample: string) => scanner.sight(sample, retakes));

  useEffect(() => {
    if (!camera) return;
    const started = operateCamera(files, { expose: exposing(camera), examine, onSample });
    operator.current = started;
    return () => {
      started.stop();
      operator.current = null;
      lastSeen.current = null;
      setGlimpse(undefined);
    };
  }, [camera, files]);

  return { ...(camera ? sight : NO_SIGHT), isCapturing, glimpse, capture };
}
