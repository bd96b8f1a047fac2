import { chromium } from 'playwright-core';

import { findProgram, needsProgram } from '../../test-support/needs.js';

const FLAGS = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'];

export const needsBrowser = () => needsProgram('chromium');

export const launchBrowser = (flags = []) =>
  chromium.launch({ executablePath: findProgram('chromium'), args: [...FLAGS, ...flags] });
