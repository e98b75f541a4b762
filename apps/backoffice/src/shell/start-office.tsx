import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { z } from 'zod';
import { queryClient } from './query-client';
import { createOfficeRouter } from './router';
import { Themed } from './themed';

interface OfficeParts {
  /** Shown under the sign-in form. */
  otherSignIn?: ReactNode;
}

export function startOffice({ otherSignIn }: OfficeParts = {}): void {
  z.config(z.locales.zhCN());
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <StrictMode>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <RouterProvider router={createOfficeRouter(otherSignIn)} />
        </Themed>
      </QueryClientProvider>
    </StrictMode>,
  );
}
