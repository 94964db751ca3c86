import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import type { Match } from '@/engine/text/search';

interface MatchMarksProps extends Size {
  page: number;
  /** Of the whole document. */
  matches: Match[];
  current?: Match;
}

export const MatchMarks = memo(function MatchMarks({
  page,
  width,
  height,
  matches,
  current,
}: MatchMarksProps): ReactNode {
  return matches
    .filter((match) => match.page === page)
    .map((match, index) => (
      <Mark key={index} match={match} isCurrent={match === current} width={width} height={height} />
    ));
});

interface MarkProps extends Size {
  match: Match;
  isCurrent: boolean;
}

const Mark = memo(function Mark({ match, isCurrent, width, height }: MarkProps): ReactNode {
  return match.rects.map((rect, index) => (
    <View
      key={index}
      testID={isCurrent ? 'current-match' : 'match'}
      style={[
        styles.mark,
        isCurrent && styles.current,
        { left: rect.x * width, top: rect.y * height, width: rect.width * width, height: rect.height * height },
      ]}
    />
  ));
});

const styles = StyleSheet.create({
  mark: { position: 'absolute', borderRadius: 2, backgroundColor: FIXED.match },
  current: {
    backgroundColor: FIXED.currentMatch,
    outlineColor: FIXED.selectionOnPaper,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: 1,
  },
});
