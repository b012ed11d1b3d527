import { useEffect, type ReactElement } from 'react';

import { announce } from '@/services/screenReader.service';

import { AppText, type AppTextProps } from './AppText';

type LiveTextProps = AppTextProps & { children: string };

/** Text that a screen reader speaks when it appears or changes. */
export function LiveText(props: LiveTextProps): ReactElement {
  useEffect(() => announce(props.children), [props.children]);
  return <AppText role="alert" {...props} />;
}

export function ErrorText({ children }: { children?: string | null }): ReactElement | null {
  if (!children) return null;
  return (
    <LiveText kind="label" className="shrink text-danger">
      {children}
    </LiveText>
  );
}
