export const SANDBOX_ENV = {
  DATA_KEY: 'sandbox-data-key-which-protects-nothing',
  PASSWORD_PEPPER: 'sandbox-pepper-which-protects-nothing',
  FEED_TOKEN: 'sandbox-feed-token-which-protects-nothing',
  HOTLINE: '400-000-0000',
  LOG_LEVEL: 'error',
  // Everybody here comes from one address.
  CODES_PER_ADDRESS_PER_DAY: '1000000',
};
