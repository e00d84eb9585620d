import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPaperSize } from '@/lib/business/region-defaults';
import { PAPER_DIMENSIONS } from '@/lib/quote/paper';
import type { QuoteDocument } from '@/lib/quote/quote-document';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectQuoteHtml } from '@/store/quote/quote-selectors';
import { useTheme } from '@/theme';

/** Shows the HTML that becomes the PDF, in the proportions of the paper. */
export function QuotePage({ quote }: { quote: QuoteDocument }): ReactElement {
  const { locale, views } = useServices();
  const { colors } = useTheme();
  const html = useAppSelector((state) => selectQuoteHtml(state, quote, locale));
  const { width, height } = PAPER_DIMENSIONS[getPaperSize(locale)];
  return (
    <View
      style={[
        styles.page,
        { aspectRatio: width / height, backgroundColor: colors.paper, borderColor: colors.divider },
      ]}
    >
      <views.HtmlView html={html} label="Quote preview" />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 1, borderRadius: 4, overflow: 'hidden' },
});
