import type { PropsWithChildren, ReactNode } from 'react';
import { ScreenLayout, type ScreenLayoutProps } from '../shared/ScreenLayout';
import { ScreenScroll } from '../shared/ScreenScroll';
import { FormFooter, type FormFooterProps } from './FormFooter';
import { useDiscardPrompt } from './use-discard-prompt';

export interface FormProps extends FormFooterProps {
  title: string;
  subtitle?: string;
  /** Leaving a dirty form asks first. */
  isDirty: boolean;
}

type FormLayoutProps = FormProps & Pick<ScreenLayoutProps, 'permission'>;

/** A full-screen form: `ContentCard`s over a fixed Cancel and Save footer. */
export function FormLayout({
  title,
  subtitle,
  permission,
  submitLabel,
  isDirty,
  isPending,
  onSubmit,
  children,
}: PropsWithChildren<FormLayoutProps>): ReactNode {
  useDiscardPrompt(isDirty, { isPending });

  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      permission={permission}
      actionBar={<FormFooter submitLabel={submitLabel} isPending={isPending} onSubmit={onSubmit} />}
    >
      <ScreenScroll>{children}</ScreenScroll>
    </ScreenLayout>
  );
}
