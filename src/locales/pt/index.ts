import common from './common.json';
import compress from './compress.json';
import convert from './convert.json';
import errors from './errors.json';
import files from './files.json';
import listen from './listen.json';
import lock from './lock.json';
import pages from './pages.json';
import paywall from './paywall.json';
import protect from './protect.json';
import redact from './redact.json';
import scanner from './scanner.json';
import settings from './settings.json';
import sign from './sign.json';
import tools from './tools.json';
import transfer from './transfer.json';
import trash from './trash.json';
import viewer from './viewer.json';
import watermark from './watermark.json';

export const pt = {
  common,
  compress,
  convert,
  errors,
  files,
  listen,
  lock,
  pages,
  paywall,
  protect,
  redact,
  scanner,
  settings,
  sign,
  tools,
  transfer,
  trash,
  viewer,
  watermark,
};
