import { theme, type ThemeConfig } from 'antd';

export const BRAND = { deep: '#1B2666', bright: '#3349B3' };

const LIGHT = {
  colorPrimary: '#2B3F9E',
  colorPrimaryBg: '#ECEFFB',
  colorLinkHover: '#4A5FC4',
  colorInfoBorder: '#CDD4F2',
  colorSuccess: '#0A7D4B',
  colorSuccessBg: '#E7F5EE',
  colorSuccessBorder: '#B5DFCA',
  colorWarning: '#8A5D0B',
  colorWarningBg: '#FBF3E0',
  colorWarningBorder: '#F0CB7E',
  colorError: '#B93815',
  colorErrorHover: '#9E2F11',
  colorErrorBg: '#FCEEE9',
  colorErrorBorder: '#F1C4B6',
  colorText: '#171A26',
  colorTextSecondary: '#565C70',
  colorTextTertiary: '#666C7F',
  colorTextLightSolid: '#FFFFFF',
  colorBgLayout: '#F4F5F9',
  colorBgContainer: '#FFFFFF',
  colorBgElevated: '#FFFFFF',
  colorBorder: '#D3D6E2',
  colorBorderSecondary: '#E6E8F0',
};

const DARK: typeof LIGHT = {
  colorPrimary: '#9AABFF',
  colorPrimaryBg: '#242A4A',
  colorLinkHover: '#C0CAFF',
  colorInfoBorder: '#3A4478',
  colorSuccess: '#43CE8F',
  colorSuccessBg: '#1C3033',
  colorSuccessBorder: '#27574A',
  colorWarning: '#E6BC6A',
  colorWarningBg: '#332A14',
  colorWarningBorder: '#5E4B1F',
  colorError: '#FF9466',
  colorErrorHover: '#FFB08D',
  colorErrorBg: '#38221B',
  colorErrorBorder: '#663A29',
  colorText: '#EEF0F6',
  colorTextSecondary: '#B0B5C6',
  colorTextTertiary: '#9298AB',
  colorTextLightSolid: '#0F111A',
  colorBgLayout: '#0F111A',
  colorBgContainer: '#191C29',
  colorBgElevated: '#222636',
  colorBorder: '#3B4057',
  colorBorderSecondary: '#2A2E40',
};

/** An authenticator reads only dark squares on a light ground. */
export const QR_COLORS = { color: LIGHT.colorText, bgColor: LIGHT.colorBgContainer };

const THUMB = 44;
const PHONE_TOKENS = { controlHeight: THUMB, controlHeightLG: THUMB, controlInteractiveSize: 18 };
const PHONE_COMPONENTS: ThemeConfig['components'] = {
  Card: { bodyPadding: 16, headerPadding: 16 },
  Segmented: { controlPaddingHorizontal: 10 },
  Statistic: { contentFontSize: 17 },
};

export function officeTheme(isDark: boolean, isPhone: boolean): ThemeConfig {
  const colors = isDark ? DARK : LIGHT;
  const { colorPrimary, colorPrimaryBg, colorBgContainer, colorBgLayout } = colors;
  return {
    algorithm: isDark ? theme.darkAlgorithm : theme.defaultAlgorithm,
    token: {
      ...colors,
      colorInfo: colorPrimary,
      colorInfoBg: colorPrimaryBg,
      colorTextPlaceholder: colors.colorTextTertiary,
      colorBgSpotlight: colors.colorText,
      borderRadius: 8,
      borderRadiusLG: 12,
      ...(isPhone && PHONE_TOKENS),
    },
    components: {
      Layout: {
        siderBg: colorBgContainer,
        headerBg: colorBgContainer,
        headerHeight: 56,
        headerPadding: isPhone ? '0 4px' : '0 24px',
      },
      Menu: {
        itemHeight: isPhone ? THUMB : 36,
        itemBg: 'transparent',
        activeBarBorderWidth: 0,
        groupTitleFontSize: 12,
      },
      Button: { primaryShadow: 'none', dangerShadow: 'none', defaultShadow: 'none' },
      Modal: { contentBg: colorBgContainer },
      Table: { headerBg: colorBgLayout },
      // A picture's viewer is dark in both schemes.
      Image: { colorTextLightSolid: LIGHT.colorTextLightSolid },
      ...(isPhone && PHONE_COMPONENTS),
    },
  };
}
