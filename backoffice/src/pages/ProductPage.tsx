import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { RecordContent } from '../components/layout/RecordContent';
import { ProductEditor } from '../components/products/ProductEditor';
import { useLiveRecord } from '../hooks/useLiveRecord';
import { observeProduct } from '../services/product.service';

export function ProductPage(): ReactElement {
  const result = useLiveRecord(observeProduct, useParams().sku);
  return (
    <RecordContent result={result} recordName="product">
      {product => <ProductEditor key={product.sku} product={product} />}
    </RecordContent>
  );
}

export function NewProductPage(): ReactElement {
  return <ProductEditor product={null} />;
}
