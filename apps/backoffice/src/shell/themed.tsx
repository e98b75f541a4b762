import { App, ConfigProvider, type ConfigProviderProps } from 'antd';
import zhCN from 'antd/es/locale/zh_CN';
import type { ReactNode } from 'react';
import { useIsDark, useIsPhone } from '../ui/use-media';
import './office.css';
import { officeTheme } from './theme';

const DEFAULTS: ConfigProviderProps = {
  locale: zhCN,
  button: { autoInsertSpace: false },
  inputNumber: { style: { width: '100%' } },
  modal: {
    centered: true,
    style: { marginBlock: 16 },
    styles: { title: { paddingRight: 24 }, body: { paddingTop: 8 } },
  },
  popconfirm: { styles: { root: { maxWidth: 280 } } },
};

export function Themed({ children }: { children: ReactNode }): ReactNode {
  return (
    <ConfigProvider {...DEFAULTS} theme={officeTheme(useIsDark(), useIsPhone())}>
      <App className="office">{children}</App>
    </ConfigProvider>
  );
}
