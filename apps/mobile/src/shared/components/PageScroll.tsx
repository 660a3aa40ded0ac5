import type {ReactElement, Ref} from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import {space} from '../constants';
import {useBottomInset} from '../hooks/useBottomInset';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A page's scrolling body, with the gutter and the gap between cards. */
export function PageScroll({
  contentContainerStyle,
  ...rest
}: Props): ReactElement {
  const paddingBottom = useBottomInset() + space.xxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
    />
  );
}

/** The same, for a list that can be long. */
export function PageList<Item>(props: FlatListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + space.xxl;
  return (
    <FlatList
      {...props}
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.lg, gap: space.md},
});
