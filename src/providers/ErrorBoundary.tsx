import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type PropsWithChildren} from 'react';

import {Button, EmptyState} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';

function Crashed({onRestart}: {onRestart(): void}) {
  const common = useCommonWords();
  return (
    <EmptyState icon={TriangleAlert} title={common('crashed')} hint={common('crashedHint')}>
      <Button title={common('backToStart')} onPress={onRestart} />
    </EmptyState>
  );
}

/** Starts the screens afresh after a crash. The session and the draft receipt live outside them, and are kept. */
export class ErrorBoundary extends Component<PropsWithChildren, {crashed: boolean}> {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  render() {
    return this.state.crashed ? <Crashed onRestart={() => this.setState({crashed: false})} /> : this.props.children;
  }
}
