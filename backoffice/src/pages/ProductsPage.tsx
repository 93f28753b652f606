import { Badge, Button, Card, Group } from '@mantine/core';
import { mdiPlus, mdiStorefrontOutline } from '@mdi/js';
import {
  capitalizeFirstLetter,
  formatPrice,
  type Product,
} from '@sorrel/domain';
import { useMemo, type ReactElement } from 'react';
import { Link } from 'react-router';
import { Icon } from '../components/Icon';
import { PageBody, PageFrame } from '../components/layout/PageFrame';
import { DataTable, type Column } from '../components/list/DataTable';
import { PagedContent } from '../components/list/PagedContent';
import { ProductImage } from '../components/products/ProductImage';
import { StateMessage } from '../components/StateMessage';
import { useServices } from '../context/ServicesContext';
import { useListState } from '../hooks/useListState';
import { useSubscription } from '../hooks/useSubscription';
import { observeProducts } from '../services/product.service';

const COLUMNS: Column<Product>[] = [
  {
    header: 'Product',
    renderCell: product => (
      <Group gap="sm" wrap="nowrap">
        <ProductImage imageId={product.imageId} size={44} />
        {product.name}
      </Group>
    ),
  },
  { header: 'SKU', width: '22%', renderCell: product => product.sku },
  {
    header: 'Kind',
    width: '15%',
    renderCell: product => capitalizeFirstLetter(product.kind),
  },
  {
    header: 'Stock',
    width: 130,
    renderCell: ({ inStock }) =>
      inStock ? (
        <Badge>In stock</Badge>
      ) : (
        <Badge color="yellow">Out of stock</Badge>
      ),
  },
  {
    header: 'Price',
    width: 100,
    align: 'right',
    renderCell: product => formatPrice(product.pricePence),
  },
];

export function ProductsPage(): ReactElement {
  const { firestore } = useServices();
  const { paging } = useListState();
  const result = useSubscription(
    useMemo(
      () => observeProducts(firestore, paging.cursor),
      [firestore, paging.cursor],
    ),
  );

  return (
    <PageFrame
      title="Products"
      subtitle="Treatments and the supplements shop, A to Z"
      actions={
        <Button
          component={Link}
          to="/products/new"
          size="md"
          leftSection={<Icon path={mdiPlus} />}
        >
          Add product
        </Button>
      }
    >
      <PageBody>
        <Card>
          <PagedContent
            result={result}
            paging={paging}
            subject="the products"
            emptyState={
              <StateMessage
                iconPath={mdiStorefrontOutline}
                title="No products yet"
                description="Add your treatments first, so that patients can reorder."
              />
            }
          >
            {products => (
              <DataTable
                label="Products"
                columns={COLUMNS}
                rows={products}
                getRowId={product => product.sku}
                basePath="/products"
              />
            )}
          </PagedContent>
        </Card>
      </PageBody>
    </PageFrame>
  );
}
