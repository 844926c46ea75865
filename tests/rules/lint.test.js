import { spawnSync } from 'node:child_process';

function rulesBroken(file, code) {
  const args = ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', file, '--format', 'json'];
  const [{ messages }] = JSON.parse(
    spawnSync(process.execPath, args, { input: code, encoding: 'utf8' }).stdout,
  );
  return messages.map(({ ruleId }) => ruleId);
}

const using = (name, source) => `import { ${name} } from '${source}';\nexport default ${name};\n`;

test.each(
  [
    ['a misspelled import', 'src/hooks/useTimer.js', using('aply', '../services/store'), 'import/named'],
    [
      'storage in a rule',
      'src/checklists/x.js',
      using('useAsyncStorage', '@react-native-async-storage/async-storage'),
    ],
    [
      'the clock in a rule',
      'src/checklists/x.js',
      'export default () => Date.now();',
      'no-restricted-syntax',
    ],
    ['navigation in a service', 'src/services/x.js', using('StackActions', '@react-navigation/native')],
    ['React in utils', 'src/utils/x.js', using('useState', 'react')],
    ['expo-av in a component', 'src/components/home/x.js', using('Audio', 'expo-av')],
    ['the store in a shared part', 'src/components/Row.js', using('useStore', '../hooks/useStore')],
    ['a feature in a shared part', 'src/components/Row.js', using('faceSizes', './home/faceSizes')],
  ].map(([what, file, code, rule = 'no-restricted-imports']) => ({ what, file, code, rule })),
)('ESLint stops $what', ({ file, code, rule }) => expect(rulesBroken(file, code)).toContain(rule));
