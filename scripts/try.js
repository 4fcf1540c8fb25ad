// `npm start` and `npm run demo` are for trying the app, so they allow test purchases unless this looks like a real install.
if (process.env.NODE_ENV !== 'production' && !process.env.DATABASE_URL) process.env.BILLING ??= 'local';

require('../bin/cantera');
