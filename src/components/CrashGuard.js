import { Component } from 'react';
import DialogCard from './DialogCard';

/** Catches a render error and offers a way back. `children(hasCrashed)` draws the app. The store is not touched. */
export default class CrashGuard extends Component {
  state = { isDown: false, hasCrashed: false };

  static getDerivedStateFromError() {
    return { isDown: true, hasCrashed: true };
  }

  render() {
    if (!this.state.isDown) return this.props.children(this.state.hasCrashed);
    return (
      <DialogCard
        title="Something went wrong"
        message="This screen couldn’t be shown. Your checklists and ticks are untouched."
        buttons={[{ label: 'Back to my checklists', onPress: () => this.setState({ isDown: false }) }]}
      />
    );
  }
}
