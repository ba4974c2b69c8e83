import QueryBoundary from '../../components/QueryBoundary.js';
import { useProduct } from '../../hooks/product/useProduct.js';
import ContactForm from './ContactForm.js';

/** Contact. With `productId` it opens as a correction report about that product. */
const ContactScreen = ({ route }) => {
  const productId = route.params?.productId;
  return productId ? <ProductReport productId={productId} /> : <ContactForm requestType='brand' />;
};

const ProductReport = ({ productId }) => (
  <QueryBoundary query={useProduct(productId)}>
    {(product) => (
      <ContactForm
        requestType='correction'
        name={[product?.tradeName, product?.registrationNo].filter(Boolean).join(', ')}
      />
    )}
  </QueryBoundary>
);

export default ContactScreen;
