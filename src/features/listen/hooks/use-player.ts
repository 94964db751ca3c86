import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { ignore } from '@/domain/ignore';
import { useIsLocked } from '@/services/app-lock';
import type { Voice } from '@/services/contracts/speech';
import type { OpenDocument } from '@/services/documents/open-documents';
import { saveBookmark } from '@/services/listen/bookmarks';
import { Player } from '@/services/listen/player';
import { openScript, type Place } from '@/services/listen/script';
import { usePreferences } from '@/services/preferences';
import { useRuntime } from '@/services/runtime-context';

/** A player that speaks only while its screen can be reached. It keeps the document's bookmark up to date. */
export function usePlayer(document: OpenDocument, start: Place, voice: Voice | undefined): Player {
  const runtime = useRuntime();
  const rate = usePreferences((preferences) => preferences.ttsSpeed);
  const isLocked = useIsLocked();
  const [player] = useState(() => new Player(runtime.speech, openScript(runtime, document), start));

  useEffect(() => player.setDelivery({ voice, rate }), [player, voice, rate]);

  useEffect(() => {
    let saved = player.resumePlace;
    return player.state.subscribe(() => {
      const place = player.resumePlace;
      if (place.page === saved.page && place.sentence === saved.sentence) return;
      saved = place;
      saveBookmark(runtime.library.database, document.record, place).catch(ignore);
    });
  }, [player, runtime, document]);

  useFocusEffect(
    useCallback(() => {
      if (!isLocked) player.goTo(player.resumePlace);
      return () => player.leave();
    }, [player, isLocked]),
  );

  return player;
}
