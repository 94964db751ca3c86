import * as compress from './compress/operations';
import * as convert from './convert/operations';
import * as marks from './marks/operations';
import * as pages from './pages/operations';
import * as pdf from './pdf/operations';
import * as protect from './protect/operations';
import * as redact from './redact/operations';
import * as render from './render/operations';
import * as scan from './scan/operations';
import * as text from './text/operations';
import * as archive from './archive/operations';

/** Every operation is `(input, reportProgress?) => Promise<output>`, over JSON values and Uint8Arrays. */
export const operations = {
  ...pdf,
  ...protect,
  ...render,
  ...text,
  ...scan,
  ...pages,
  ...convert,
  ...marks,
  ...compress,
  ...redact,
  ...archive,
};
