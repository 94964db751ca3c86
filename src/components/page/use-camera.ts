import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { confine, type Camera, type CameraBounds } from './camera';

const GLIDE = { duration: 220 };
const REST_MS = 100;
/** React hears of a move once it has gone this many points. */
const REPORTED_DISTANCE = 96;

/** The camera as it moves, frame by frame, on the UI thread. Its functions run on either thread. */
export interface CameraRig extends Record<keyof Camera, SharedValue<number>> {
  bounds: CameraBounds;
  read(): Camera;
  jumpTo(camera: Camera): void;
  glideTo(camera: Camera): void;
}

/** The camera as React knows it. */
export interface Sight {
  latest: Camera;
  /** The same, except that it waits for a change of zoom to end. */
  settled: Camera;
}

export function useCameraRig(bounds: CameraBounds, start: Camera): CameraRig {
  const first = confine(start, bounds);
  const x = useSharedValue(first.x);
  const y = useSharedValue(first.y);
  const zoom = useSharedValue(first.zoom);

  const rig = useMemo(() => {
    const read = (): Camera => {
      'worklet';
      return { x: x.get(), y: y.get(), zoom: zoom.get() };
    };
    const jumpTo = (camera: Camera): void => {
      'worklet';
      const target = confine(camera, bounds);
      x.set(target.x);
      y.set(target.y);
      zoom.set(target.zoom);
    };
    const glideTo = (camera: Camera): void => {
      'worklet';
      const target = confine(camera, bounds);
      x.set(withTiming(target.x, GLIDE));
      y.set(withTiming(target.y, GLIDE));
      zoom.set(withTiming(target.zoom, GLIDE));
    };
    return { x, y, zoom, bounds, read, jumpTo, glideTo };
  }, [x, y, zoom, bounds]);

  useKeptPlace(rig);
  return rig;
}

/** Keeps the same part of the content in view when the viewport changes, as it does for the keyboard. */
function useKeptPlace({ bounds, read, jumpTo }: CameraRig): void {
  const earlier = useRef(bounds);
  useLayoutEffect(() => {
    if (earlier.current === bounds) return;
    const { width, height } = earlier.current.content;
    // At the same width, only pages further down have been measured anew.
    const growth = bounds.content.width === width ? 1 : bounds.content.height / height;
    earlier.current = bounds;
    const { x, y, zoom } = read();
    jumpTo({ x: x * growth, y: y * growth, zoom });
  }, [bounds, read, jumpTo]);
}

export function useSight({ x, y, zoom, read }: CameraRig): Sight {
  const [sight, setSight] = useState<Sight>(() => ({ latest: read(), settled: read() }));
  const reported = useRef(sight.latest);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const follow = useCallback((camera: Camera) => {
    function report(isAtRest: boolean): void {
      reported.current = camera;
      setSight(({ settled }) => ({
        latest: camera,
        settled: isAtRest || settled.zoom === camera.zoom ? camera : settled,
      }));
    }
    const distance = Math.hypot(camera.x - reported.current.x, camera.y - reported.current.y);
    if (distance > REPORTED_DISTANCE) report(false);
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => report(true), REST_MS);
  }, []);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (camera) => scheduleOnRN(follow, camera),
  );
  useEffect(() => () => clearTimeout(restTimer.current), []);
  return sight;
}
