import { formatCount } from '@lindero/domain/text';
import { describeReviewZip } from '../../api/exportFiles.js';
import { usePortfolio } from '../../api/portfolio.js';
import { useOptimisticReview, useReview } from '../../api/reviews.js';
import { ActionBar } from '../../components/ActionBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ExportSheet } from '../../components/ExportSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StackHeader } from '../../components/StackHeader.js';
import { Button } from '../../components/ui/Button.js';
import { Columns } from '../../components/ui/Columns.js';
import { Notice } from '../../components/ui/Notice.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { ChecklistItem } from './ChecklistItem.js';
import { ItemFormSheet } from './ItemFormSheet.js';
import { ReviewMenuButton } from './ReviewMenuButton.js';
import { ReviewProgressCard } from './ReviewProgressCard.js';

export function ReviewScreen({ route }) {
  const query = useReview(route.params.reviewId);
  const isDeleted = query.error?.status === 404;
  if (query.data && !isDeleted) return <Checklist savedReview={query.data} />;
  return (
    <Screen>
      <StackHeader title="Revisión" />
      <ScreenScrollView>
        {isDeleted ? (
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title="Esta revisión se eliminó"
            message="Sus documentos siguen en el expediente del inmueble."
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function Checklist({ savedReview }) {
  const review = useOptimisticReview(savedReview);
  const openOverlay = useOpenOverlay();
  const { id: reviewId, propertyId } = review;
  const isReadOnly = usePortfolio().propertiesById.get(propertyId)?.archived;

  return (
    <Screen>
      <StackHeader
        title={review.name}
        subtitle={review.propertyName}
        action={<ReviewMenuButton review={review} isReadOnly={isReadOnly} />}
      />
      <ScreenList
        items={review.items}
        renderItem={(item) => (
          <ChecklistItem
            reviewId={reviewId}
            propertyId={propertyId}
            item={item}
            isReadOnly={isReadOnly}
          />
        )}
        header={<ChecklistHeader review={review} isReadOnly={isReadOnly} />}
        empty={
          <EmptyState
            icon="checkbox-outline"
            title="Aún no hay puntos"
            message={!isReadOnly && 'Agrega lo que hay que revisar y vincula sus documentos.'}
          />
        }
      />
      <ActionBar>
        <Columns>
          <Button
            title="Exportar ZIP"
            icon="share-outline"
            disabled={review.totalCount === 0}
            onPress={() => openOverlay(ExportSheet, { file: describeReviewZip(review) })}
          />
          {!isReadOnly && (
            <Button
              title="Agregar punto"
              icon="add"
              variant="filled"
              onPress={() => openOverlay(ItemFormSheet, { reviewId })}
            />
          )}
        </Columns>
      </ActionBar>
    </Screen>
  );
}

function ChecklistHeader({ review, isReadOnly }) {
  const ratio = `${review.doneCount} de ${formatCount(review.totalCount, 'punto', 'puntos')}`;
  return (
    <>
      {isReadOnly && (
        <Notice
          tone="warning"
          icon="archive"
          text="Inmueble archivado: la revisión es de solo lectura"
        />
      )}
      <ReviewProgressCard
        review={review}
        title="Avance de la revisión"
        subtitle={review.totalCount === 0 ? 'Sin puntos' : ratio}
      />
      {review.totalCount > 0 && <SectionHeader title="Lista de revisión" />}
    </>
  );
}
