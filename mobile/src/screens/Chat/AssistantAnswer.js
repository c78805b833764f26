import { formatInteger } from '@lindero/domain/text';
import { useRecyclingState } from '@shopify/flash-list';
import { Fragment } from 'react';
import { View } from 'react-native';
import { EmphasizedText } from '../../components/EmphasizedText.js';
import { ExpandButton } from '../../components/ExpandButton.js';
import { AppText } from '../../components/ui/AppText.js';
import { Divider } from '../../components/ui/Divider.js';
import { AnswerRow } from './AnswerRow.js';
import { PropertyChips } from './PropertyChips.js';

const COLLAPSED_ROW_COUNT = 4;

export function AssistantAnswer({ answer }) {
  const { headline, emphasis, notice, rows } = answer.details;
  return (
    <>
      <EmphasizedText text={headline} emphasis={emphasis} />
      {notice && <AppText color="textSecondary">{notice}</AppText>}
      {rows.length > 0 && <AnswerRows answer={answer} />}
      <PropertyChips propertyIds={answer.propertyIds} />
    </>
  );
}

function AnswerRows({ answer }) {
  const { rows, totalRowCount } = answer.details;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [answer.id]);
  const hiddenCount = rows.length - COLLAPSED_ROW_COUNT;
  return (
    <View>
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <AnswerRow row={row} />
        </Fragment>
      ))}
      {isExpanded && totalRowCount > rows.length && (
        <AppText variant="secondary" isCentered>
          {`Se muestran ${rows.length} de ${formatInteger(totalRowCount)}. Acota la pregunta para ver el resto.`}
        </AppText>
      )}
      {hiddenCount > 0 && (
        <ExpandButton hiddenCount={hiddenCount} isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </View>
  );
}
