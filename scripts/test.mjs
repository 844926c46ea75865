import { installBrowser } from './browser.mjs';
import { exportPhones, exportWeb, installPackages, run } from './run.mjs';

installPackages();
installBrowser();
run('npx', 'eslint', '.', '--max-warnings', '0');
run('npx', 'prettier', '--check', '.');
exportPhones();
run('npx', 'jest');
exportWeb();
run('npx', 'playwright', 'test');
