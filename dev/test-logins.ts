export const TEST_TRADE_PASSWORD = '135790';

export const TEST_LOGINS = {
  newcomer: { mobile: '13800000001', label: '新用户（未开户）' },
  saver: { mobile: '13800000002', label: 'R2 投资者（活钱 2 万）' },
  seasoned: { mobile: '13800000003', label: '资深投资者（一年记录）' },
  wealthy: { mobile: '13800000004', label: '高净值投资者（可买私募）' },
};
