import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ToolId } from '@/domain/routes';
import { BackHeader } from '../Headers';
import { Screen } from '../Screen';

interface ToolFrameProps {
  tool: ToolId;
  /** The input's name. */
  caption?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen under its tool's name. */
export function ToolFrame({ tool, children, ...header }: ToolFrameProps): ReactNode {
  const { t } = useTranslation('tools');
  return (
    <Screen>
      <BackHeader title={t(`${tool}.name`)} {...header} />
      {children}
    </Screen>
  );
}
