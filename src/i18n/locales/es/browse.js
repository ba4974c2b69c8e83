export default {
  browse_segment_crop: 'Cultivo/uso',
  browse_segment_pest: 'Plaga',
  browse_segment_ingredient: 'Ingrediente',
  browse_segment_company: 'Empresa',
  browse_segment_type: 'Tipo',
  browse_index: 'Índice alfabético',
};
