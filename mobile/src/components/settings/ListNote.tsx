import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { spacing } from '~/styles/theme';

type ListNoteProps = { text: string };

/** Introduces a list. It applies the screen margin itself. */
export function ListNote({ text }: ListNoteProps): ReactElement {
  return (
    <Note variant="caption" color="textMuted">
      {text}
    </Note>
  );
}

const Note = styled(AppText)`
  padding: ${spacing.xs}px ${spacing.screen}px ${spacing.sm}px;
`;
