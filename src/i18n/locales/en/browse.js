export default {
  browse_segment_crop: 'Crop/use',
  browse_segment_pest: 'Pest/target',
  browse_segment_ingredient: 'Active ingredient',
  browse_segment_company: 'Company',
  browse_segment_type: 'Type',
  browse_index: 'Alphabetical index',
};
