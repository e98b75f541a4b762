import type { ThemeConfig } from 'antd';

export const BRAND = { deep: '#1B2666', bright: '#3349B3', gold: '#F0CB7E' };

const [PRIMARY, PRIMARY_TINT, PAGE, CARD] = ['#2B3F9E', '#ECEFFB', '#F4F5F9', '#FFFFFF'];
const CAPTION = '#696F82';

export const officeTheme: ThemeConfig = {
  token: {
    colorPrimary: PRIMARY,
    colorPrimaryBg: PRIMARY_TINT,
    colorInfo: PRIMARY,
    colorInfoBg: PRIMARY_TINT,
    colorInfoBorder: '#CDD4F2',
    colorSuccess: '#0A7D4B',
    colorSuccessBg: '#E7F5EE',
    colorSuccessBorder: '#B5DFCA',
    colorWarning: '#8A5D0B',
    colorWarningBg: '#FBF3E0',
    colorWarningBorder: BRAND.gold,
    colorError: '#B93815',
    colorErrorBg: '#FCEEE9',
    colorErrorBorder: '#F1C4B6',
    colorText: '#171A26',
    colorTextSecondary: '#565C70',
    colorTextTertiary: CAPTION,
    colorTextPlaceholder: CAPTION,
    colorBgLayout: PAGE,
    colorBorderSecondary: '#E6E8F0',
    borderRadius: 8,
    borderRadiusLG: 12,
  },
  components: {
    Layout: { siderBg: CARD, headerBg: CARD, headerHeight: 56, headerPadding: '0 24px' },
    Menu: { itemHeight: 36, activeBarBorderWidth: 0, groupTitleFontSize: 12 },
    Button: { primaryShadow: 'none', dangerShadow: 'none', defaultShadow: 'none' },
    Table: { headerBg: PAGE, rowSelectedHoverBg: PRIMARY_TINT },
  },
};
