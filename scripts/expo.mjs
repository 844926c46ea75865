// Runs an Expo command, first installing what is missing.
import { expo, installPackages } from './run.mjs';

installPackages();
expo(...process.argv.slice(2));
