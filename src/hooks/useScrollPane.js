import { createContext, useContext, useState } from 'react';
import { space } from '../constants/theme';
import { createCatchUp } from '../utils/form/catchUp';
import { useSession } from './formContext';

export const PaneContext = createContext();

export const usePane = () => useContext(PaneContext);

// A caution's tab stands over the bottom of the pane.
const MARGIN = { above: space.sm, below: space.xl };

function createPane(session, scrollTo) {
  const sections = [];
  const contentRef = { current: undefined };
  let [offset, height, revealed] = [0, undefined, undefined];

  const topOf = index =>
    sections.slice(0, index).reduce((sum, each) => sum + (each?.height ?? 0), 0);

  function updateSections() {
    sections.forEach((section, index) => {
      const top = topOf(index);
      const bottom = top + (section.height ?? Infinity);
      section.source.setInView(!(top >= offset + height || bottom < offset));
    });
  }

  function reveal() {
    revealed?.current?.measureLayout(contentRef.current, (_, top, __, length) => {
      const least = top + length + MARGIN.below - height;
      const wanted = Math.max(0, Math.min(Math.max(offset, least), top - MARGIN.above));
      if (Math.abs(wanted - offset) > 1) {
        scrollTo(wanted);
      }
    });
  }

  return {
    /** For the view that holds the pane's content, from its very top. */
    contentRef,
    session,
    topOf,
    scrollTo,
    /** Keeps this view in sight, also as the pane's height changes, until the result is called. */
    keepInView(viewRef) {
      revealed = viewRef;
      reveal();
      return () => {
        revealed = revealed === viewRef ? undefined : revealed;
      };
    },
    /** The sections stand in the order of their indexes. Each has a `source` that lags while off screen. */
    section: index =>
      (sections[index] ??= {
        source: createCatchUp(session),
        onLayout({ nativeEvent }) {
          sections[index].height = nativeEvent.layout.height;
          updateSections();
        },
      }),
    scrollProps: {
      keyboardShouldPersistTaps: 'always',
      scrollEventThrottle: 16,
      onScrollBeginDrag: session.settle,
      onScroll({ nativeEvent }) {
        offset = nativeEvent.contentOffset.y;
        updateSections();
      },
      onLayout({ nativeEvent }) {
        height = nativeEvent.layout.height;
        updateSections();
        reveal();
      },
    },
  };
}

/** Follows a scrolling part of a form, which `scrollTo(y)` moves. */
export function useScrollPane(scrollTo) {
  const session = useSession();
  return useState(() => createPane(session, scrollTo))[0];
}
