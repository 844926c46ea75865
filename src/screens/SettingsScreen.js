import { preference, renameApp } from '../checklists/preferences';
import DraftField from '../components/DraftField';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import ScrollArea from '../components/ScrollArea';
import Section from '../components/Section';
import ActionSettings from '../components/settings/ActionSettings';
import ButtonSettings from '../components/settings/ButtonSettings';
import PreferenceChips from '../components/settings/PreferenceChips';
import ProStatus from '../components/settings/ProStatus';
import ThemeSwatch from '../components/settings/ThemeSwatch';
import { useStore } from '../hooks/useStore';
import { apply } from '../services/store';

function AppNameSection({ isLocked, onLocked }) {
  const appName = useStore((state) => preference(state, 'appName'));
  return (
    <Section title="App name" isLocked={isLocked}>
      {isLocked ? (
        <PillButton
          look="soft"
          icon="lock"
          label={appName}
          aria-label={`App name: ${appName}`}
          onPress={onLocked}
        />
      ) : (
        <DraftField
          label="App name"
          selectTextOnFocus
          value={appName}
          onSave={(text) => apply(renameApp, { text })}
        />
      )}
    </Section>
  );
}

export default function SettingsScreen({ navigation }) {
  const isLocked = useStore((state) => !state.isPro);
  return (
    <Page title="Settings">
      <ScrollArea>
        <AppNameSection isLocked={isLocked} onLocked={() => navigation.navigate('Paywall')} />
        <Section title="Appearance">
          <PreferenceChips name="appearance" label="Appearance" />
        </Section>
        <Section title="Theme" isLocked={isLocked}>
          <PreferenceChips name="theme" label="Theme" adorn={(theme) => <ThemeSwatch theme={theme} />} />
        </Section>
        <ButtonSettings isLocked={isLocked} />
        <ActionSettings isLocked={isLocked} />
        <ProStatus />
      </ScrollArea>
    </Page>
  );
}
