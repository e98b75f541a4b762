import { QueryClientProvider } from '@tanstack/react-query';
import { App, ConfigProvider } from 'antd';
import zhCN from 'antd/es/locale/zh_CN';
import 'dayjs/locale/zh-cn';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { z } from 'zod';
import { SessionGate } from '../session/session-gate';
import './office.css';
import { queryClient } from './query-client';
import { createOfficeRouter } from './router';
import { officeTheme } from './theme';

interface OfficeParts {
  /** Shown under the sign-in form. */
  otherSignIn?: ReactNode;
}

export function startOffice({ otherSignIn }: OfficeParts = {}): void {
  z.config(z.locales.zhCN());
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <StrictMode>
      <ConfigProvider locale={zhCN} theme={officeTheme} button={{ autoInsertSpace: false }}>
        <QueryClientProvider client={queryClient}>
          <App>
            <SessionGate otherSignIn={otherSignIn}>
              <RouterProvider router={createOfficeRouter()} />
            </SessionGate>
          </App>
        </QueryClientProvider>
      </ConfigProvider>
    </StrictMode>,
  );
}
