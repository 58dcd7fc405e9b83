import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { PaneContext, useScrollPane } from '../../hooks/useScrollPane';
import { TapShield } from '../ui/TapShield';

/** A scrolling part that keeps its active field in view. */
export function FormScroll({ contentStyle, children, ...props }) {
  const scroll = useRef();
  const pane = useScrollPane(y => scroll.current?.scrollTo({ y, animated: false }));
  return (
    <PaneContext value={pane}>
      <ScrollView {...props} {...pane.scrollProps} ref={scroll}>
        <View ref={pane.contentRef} collapsable={false} style={contentStyle}>
          {children}
          <TapShield over="form" />
        </View>
      </ScrollView>
    </PaneContext>
  );
}
