import { Page, PageBody } from '@/ui';
import { useState, type ReactNode } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSession } from './session';

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

function SignIn({ onBack }: Pick<Props, 'onBack'>): ReactNode {
  const [email, setEmail] = useState<string | null>(null);

  return (
    <Page title="Sign in to post" onBack={onBack}>
      <PageBody>
        {email ? (
          <CodeStep email={email} onChangeAddress={() => setEmail(null)} />
        ) : (
          <EmailStep onSent={setEmail} />
        )}
      </PageBody>
    </Page>
  );
}

/** Shows sign-in in place of its children for as long as there is no session. */
export function PosterOnly({ onBack, children }: Props): ReactNode {
  return useSession() ? children : <SignIn onBack={onBack} />;
}
