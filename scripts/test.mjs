import { installBrowser } from './browser.mjs';
import { exportAll, installPackages, run } from './run.mjs';

installPackages();
installBrowser();
run('npx', 'eslint', '.', '--max-warnings', '0');
run('npx', 'prettier', '--check', '.');
run('npx', 'jest');
exportAll();
run('npx', 'playwright', 'test');
